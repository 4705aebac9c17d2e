<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- After a stream failure, the Firestore SDK loads an image from www.google.com. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' data: blob:"
    />
    <title>Inksprig</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./index.web.ts"></script>
  </body>
</html>
