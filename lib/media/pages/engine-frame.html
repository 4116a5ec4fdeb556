<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self' blob:; connect-src 'self' blob: data:; img-src blob: data:; base-uri 'none'; form-action 'none'" />
    <title>Media engine</title>
  </head>
  <body>
    <script src="engine-frame.js"></script>
  </body>
</html>
