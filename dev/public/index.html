<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>Nightvane</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        background: black;
      }
      #root {
        display: flex;
      }
      /* In a browser, Modalize's overlay keeps the first window height, and would scroll the page. */
      [role='dialog'] {
        overflow: clip;
      }
      /* Colors that the browser adds, and a phone takes from the app's props. */
      ::selection {
        color: rgb(var(--color-foreground));
        background: rgb(var(--color-primary));
      }
      :focus-visible {
        outline: 1px solid rgb(var(--color-accent));
        outline-offset: -1px;
      }
      input:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
