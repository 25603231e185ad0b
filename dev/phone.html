<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Dosefolio</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      main {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      main {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
