/* On a phone, a multiline input grows with its text, and no input draws a focus ring. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

/* A desktop window shows a phone-width column. `contain` keeps sheets and dialogs inside it. */
@media (min-width: 600px) {
  html {
    background: #6b736e;
  }

  body {
    width: 390px;
    margin: 0 auto !important;
    contain: paint;
  }
}
