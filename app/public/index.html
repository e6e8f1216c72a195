<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        color-scheme: light dark;
        background-color: light-dark(#f4f3f8, #16151b);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script src="/app/saved-theme.js"></script>
  </head>
  <body>
    <noscript>Lorefinch needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
