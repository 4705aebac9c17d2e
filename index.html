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
    <meta
      name="description"
      content="The mind map notebook. Draw with pen and marker, offline and without an account."
    />
    <meta
      name="theme-color"
      content="#F5F0E3"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#171B23"
      media="(prefers-color-scheme: dark)"
    />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Inksprig needs JavaScript.</noscript>
    <script type="module" src="./index.web.ts"></script>
  </body>
</html>
