<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The page scales itself and renders again, which keeps text sharp. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, user-scalable=no"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; child-src blob:; font-src data:"
    />
    <title>PDF</title>
    <style>
      #scroll-container {
        position: fixed;
        inset: 0;
        display: flex;
        overflow: auto;
        overflow-anchor: none;
        touch-action: pan-x pan-y;
        -webkit-user-select: none;
        user-select: none;
      }
      #page-list {
        flex: none;
        width: 100%;
        margin: auto 0;
      }
      .page {
        position: relative;
        background: white;
      }
      .page + .page {
        margin-top: 3%;
      }
      .page canvas {
        position: absolute;
        width: 100%;
        height: 100%;
        /* A touch stops bubbling when its target is replaced during a pinch. */
        pointer-events: none;
      }
    </style>
  </head>
  <body></body>
</html>
