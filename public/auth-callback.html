<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="robots" content="noindex" />
    <title>Inksprig</title>
  </head>
  <body>
    <script>
      // Redirect target of Apple and Google sign-in. The opener closes this popup.
      const response = location.hash.slice(1);
      history.replaceState(null, '', location.pathname);
      opener?.postMessage(response, location.origin);
    </script>
  </body>
</html>
