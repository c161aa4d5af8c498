<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'unsafe-inline'" />
    <title>Sign in to Gigbag</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: linear-gradient(135deg, #272ea8, #0062c6);
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      main {
        max-width: 340px;
        margin: 16px;
        padding: 24px;
        border-radius: 24px 24px 6px;
        background: #fefeff;
        color: #161b23;
      }
      h1 {
        margin: 0;
        font-size: 24px;
      }
      p {
        margin: 8px 0 20px;
        color: #5c6471;
      }
      a {
        display: block;
        margin-top: 12px;
        padding: 14px;
        border-radius: 26px;
        background: #2154d8;
        color: #fff;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      a + a {
        background: #d9e6ff;
        color: #072884;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>One more tap</h1>
      <p>
        Finish in the Gigbag app. Reading this on a computer? Open the same email on your phone.
      </p>
      {{range .}}<a href="{{.URL}}">{{.Label}}</a>{{end}}
    </main>
  </body>
</html>
