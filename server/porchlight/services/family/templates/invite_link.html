<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Your Porchlight invite</title>
    <style>
      body { max-width: 22rem; margin: 14vh auto 0; padding: 0 1.5rem; background: #eff6f7; color: #10242a;
        font: 1.0625rem/1.45 ui-rounded, system-ui, sans-serif; text-align: center; }
      h1 { font-size: 1.7rem; line-height: 1.25; }
      strong { display: block; padding: 1rem; border-radius: 18px; background: #fff; font-size: 1.7rem;
        letter-spacing: 0.12em; user-select: all; }
      a { display: block; margin: 1rem 0; padding: 0.9rem; border-radius: 2rem; background: #0a6871; color: #fff;
        font-weight: 700; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <h1>You're invited to join a family on Porchlight</h1>
      <strong>{{ code[:4] }}-{{ code[4:] }}</strong>
      <a href="porchlight://join/{{ code }}">Open Porchlight</a>
      <p>New to Porchlight? Install it from your phone's app store, then choose "Join with a code". Joining is free.</p>
    </main>
  </body>
</html>
