<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development identity provider</title>
    <style>
      body {
        max-width: 24rem;
        margin: auto;
        padding: 1.5rem;
        font: 1rem/1.5 system-ui;
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        margin-bottom: 0.75rem;
        padding: 0.75rem;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1>Development identity provider</h1>
    <p>{{ demo_username }} is the demo hospital's doctor. Any other username is a new colleague.</p>
    <form method="post">
      <label for="username">Username</label>
      <input id="username" name="username" value="{{ demo_username }}" autocapitalize="none" required />
      <button>Sign in</button>
      <button name="refuse" value="1">Refuse access</button>
    </form>
  </body>
</html>
