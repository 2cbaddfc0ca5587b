<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#C9F2DA" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        margin: 0;
        background: light-dark(#e6f4ec, #0b1210);
        scrollbar-color: #8793a066 transparent;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#1d4ed8, #7db6fb);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Evenhouse needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
