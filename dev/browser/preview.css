/* On a phone, a multiline input grows with its text, and no input draws a focus ring. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}
