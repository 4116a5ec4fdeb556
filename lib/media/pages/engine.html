<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src file: 'wasm-unsafe-eval'; worker-src blob:; connect-src file: blob: data:; img-src blob: data:; media-src file: blob:; font-src blob: data:; base-uri 'none'; form-action 'none'" />
    <title>Media engine</title>
  </head>
  <body>
    <script src="engine.js"></script>
  </body>
</html>
