<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Emergency Dispatch preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/maplibre/maplibre-gl.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Loading the preview…';
        margin: auto;
        color: #4f5868;
        font: 16px sans-serif;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-safe-area-context measures this probe, so it reports a phone's insets. */
      body > div[style*='safe-area-inset'] {
        padding: 28px 0 16px !important;
      }
      /* react-native-web ignores thumbColor while a Switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // Unlike a phone, a browser scrolls a clipped view to reveal an element that gets focus.
      addEventListener(
        'scroll',
        ({ target }) => {
          if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden')
            target.scrollTo(0, 0);
        },
        true,
      );
    </script>
  </body>
</html>
