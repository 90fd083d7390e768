<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Nhịp</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <script src="/theme.js"></script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f6f6fa, #0b0b0f);
      }
      html[data-theme="light"] {
        color-scheme: light;
      }
      html[data-theme="dark"] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* Clear of the notch and home bar: on the web, Unistyles reports no insets. */
        box-sizing: border-box;
        padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
          env(safe-area-inset-left);
      }
      #root {
        display: flex;
      }
      /* The box around an input shows its focus. */
      input,
      textarea,
      [tabindex="0"]:not([role]) {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Nhịp cần JavaScript. Nhịp needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
