<!doctype html>
<html lang="en">
  <body
    style="
      margin: 0;
      padding: 24px 16px;
      background: #eef3fb;
      color: #161b23;
      font:
        16px/1.5 Helvetica,
        Arial,
        sans-serif;
    ">
    <div
      style="
        max-width: 440px;
        margin: 0 auto;
        padding: 24px;
        border-radius: 24px 24px 6px;
        background: #fefeff;
      ">
      <h1 style="margin: 0; font-size: 20px">{{.Subject}}</h1>
      <p style="white-space: pre-line">{{.Text}}</p>
      {{if .ActionURL}}
      <a
        href="{{.ActionURL}}"
        style="
          display: block;
          padding: 14px;
          border-radius: 26px;
          background: #2154d8;
          color: #ffffff;
          font-weight: bold;
          text-align: center;
          text-decoration: none;
        "
        >{{.ActionLabel}}</a
      >
      {{end}}
      <p style="margin-bottom: 0; color: #5c6471; font-size: 13px">{{.Footer}}</p>
    </div>
  </body>
</html>
