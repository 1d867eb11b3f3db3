<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        background: #0c0e16;
      }
      body {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      #root *,
      [role="dialog"] * {
        scrollbar-width: none;
      }
      #dev-panel {
        display: none;
      }

      /* The transform makes the body the containing block of modals, so they stay in the frame. */
      @media (min-width: 800px) {
        html {
          display: grid;
          place-items: center;
          background: #2a2d3a;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          transform: translateX(-170px);
          border-radius: 8px;
          box-shadow: 0 0 0 8px #000;
        }
        #dev-panel {
          display: block;
          position: absolute;
          top: 0;
          left: 430px;
          width: 300px;
          max-height: 100%;
          overflow-y: auto;
          color: #f5f6fb;
          color-scheme: dark;
          font:
            14px/1.8 system-ui,
            sans-serif;
        }
        #dev-panel h2 {
          margin: 16px 0 4px;
          font-size: 14px;
        }
        #dev-panel label {
          display: block;
        }
        #dev-panel button {
          margin: 0 4px 4px 0;
          padding: 4px 10px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="dev-panel" aria-label="Dev panel"></aside>
  </body>
</html>
