<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fourply</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #5c6b7a;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A desktop window shows the app at a phone's width. */
      @media (pointer: fine), (pointer: none) {
        #root {
          margin: 0 auto;
          max-width: 430px;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="main.js"></script>
  </body>
</html>
