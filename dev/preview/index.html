<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Gigbag preview</title>
    <style>
      /* As on a phone, Greek and Cyrillic, which Poppins lacks, fall back to a sans-serif font. */
      @font-face {
        font-family: Poppins-Regular;
        src: url(/assets/src/assets/pdf-fonts/NotoSans-Regular.ttf);
        unicode-range: U+0370-052F;
      }
      @font-face {
        font-family: Poppins-Medium;
        src: url(/assets/src/assets/pdf-fonts/NotoSans-Regular.ttf);
        unicode-range: U+0370-052F;
      }
      @font-face {
        font-family: Poppins-SemiBold;
        src: url(/assets/src/assets/pdf-fonts/NotoSans-Bold.ttf);
        unicode-range: U+0370-052F;
      }
      @font-face {
        font-family: Poppins-Regular;
        src: url(/assets/src/assets/fonts/Poppins-Regular.ttf);
      }
      @font-face {
        font-family: Poppins-Medium;
        src: url(/assets/src/assets/fonts/Poppins-Medium.ttf);
      }
      @font-face {
        font-family: Poppins-SemiBold;
        src: url(/assets/src/assets/fonts/Poppins-SemiBold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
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
        /* Unlike hidden, clip keeps focus from scrolling the app towards the off-screen toast. */
        overflow: clip;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise its lists lose their position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* As on a phone, text shrinks only with flexShrink, and breaks a word that does not fit. */
      :where([dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
      /* Set by fontScale.ts. */
      [data-scaled-text] {
        font-size: var(--font-size) !important;
        line-height: var(--line-height) !important;
      }
      /* A sheet that opens without a click gives the focus to its backdrop. */
      [aria-hidden='true'] {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        background-color: #f7f8fa !important;
      }
    </style>
  </head>
  <body>
    <div id="root" data-server-url="%SERVER_URL%"></div>
    <script src="%BUNDLE_URL%"></script>
  </body>
</html>
