<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#02492B" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #starting {
        flex: 1;
        display: grid;
        place-content: center;
        background: #02492b;
        color: #fff;
        font-family: system-ui, sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Field Service needs JavaScript.</noscript>
    <div id="root"><div id="starting" role="status">Loading Field Service…</div></div>
  </body>
</html>
