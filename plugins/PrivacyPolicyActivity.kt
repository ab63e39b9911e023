package keikocho.privacy

import android.app.Activity
import android.graphics.Color
import android.os.Bundle
import android.webkit.WebView
import android.widget.FrameLayout

/** Shows the bundled privacy policy. Health Connect opens it from its permission screens. */
class PrivacyPolicyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val language = resources.configuration.locales[0].language
    val webView = WebView(this)
    webView.loadUrl("file:///android_asset/privacy-policy.html#$language")

    // Android 15 draws behind the system bars, and WebView ignores padding, so a parent takes the insets.
    val container = FrameLayout(this)
    container.fitsSystemWindows = true
    container.setBackgroundColor(Color.BLACK)
    container.addView(webView)
    setContentView(container)
  }
}
