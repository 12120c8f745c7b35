<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        /* A drag on the graph must not pull the page, reload it or go back. */
        overscroll-behavior: none;
        scrollbar-color: #80808080 transparent;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* The dark theme's screen, until the app sets its own. */
        background-color: #0a0a0a;
      }
      #root {
        display: flex;
      }
      noscript {
        color: #e8e8e8;
      }
    </style>
  </head>
  <body>
    <noscript>Musical Equalizer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
