<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pennyglass</title>
    <link rel="icon" href="data:," />
    <style>
      /* NativeWind reads this variable before its stylesheet has loaded. */
      :root {
        --css-interop-darkMode: media;
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      /* A desktop window shows the app at a phone's width; the transform contains its sheets. */
      html > body {
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
