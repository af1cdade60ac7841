<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Kithline</title>
    <script src="/app/theme.js"></script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#ffffff, #131316);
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
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        width: 48px;
        height: 48px;
        margin: auto;
      }
    </style>
  </head>
  <body>
    <noscript>Kithline needs JavaScript.</noscript>
    <img id="splash" src="/app/favicon.ico" alt="" />
    <div id="root"></div>
  </body>
</html>
