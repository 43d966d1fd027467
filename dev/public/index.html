<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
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

      /* A phone draws no focus ring around a text field, and no scroll bars at rest. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }

      /* A multi-line field grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }

      /* A phone's status bar and home indicator: react-native-safe-area-context measures this
         element's padding. The dev bar occupies the top inset. */
      body > div[style*='safe-area-inset'] {
        padding-top: 47px !important;
        padding-bottom: 34px !important;
      }
      @media (max-height: 700px) {
        body > div[style*='safe-area-inset'] {
          padding-top: 28px !important;
          padding-bottom: 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
