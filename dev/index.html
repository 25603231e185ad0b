<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Dosefolio preview</title>
  </head>
  <body>
    <iframe
      title="Dosefolio"
      src="./phone.html"
      width="390"
      height="844"
    ></iframe>
  </body>
</html>
