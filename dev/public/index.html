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
        padding: 0 !important;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* expo-camera mirrors a webcam, which here stands in for the back camera. */
      video {
        transform: none !important;
      }
      /* The router's web modals get the geometry of a phone's: full screen, or as tall as the detent. */
      :root {
        --expo-router-modal-width: 100%;
        --expo-router-modal-overlay-background: rgb(0 0 0 / 50%);
      }
      [data-vaul-drawer] {
        bottom: 0 !important;
        height: 100% !important;
        padding-bottom: var(--snap-point-height, 0);
      }
      [data-presentation] {
        height: 100% !important;
        max-height: none !important;
      }
      /* A toast shows above modals, as on a phone. Its ancestors must form no stacking context. */
      #root :has([data-testid='toastAnimatedContainer']) {
        z-index: auto;
      }
      #root [data-testid='toastAnimatedContainer'] {
        z-index: 1000;
      }
      [data-presentation] :focus,
      input:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
