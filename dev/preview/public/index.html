<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wardbook preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Expo Router's browser sheet is full height and slid down; a phone's sheet is resized. */
      [data-vaul-drawer] {
        box-sizing: border-box;
        padding-bottom: var(--snap-point-height);
      }
      /* That sheet also disables pointer events outside itself, where dialogs are rendered. */
      [aria-modal='true'] {
        pointer-events: auto;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // Lets a dialog opened from a sheet take the focus, which the sheet would otherwise trap.
      for (const eventName of ['focusin', 'focusout']) {
        document.documentElement.addEventListener(eventName, (event) => event.stopPropagation());
      }
    </script>
  </body>
</html>
