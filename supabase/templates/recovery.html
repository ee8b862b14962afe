<!doctype html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Reset your password</title>
  </head>
  <body style="margin: 0; padding: 18px; background: #ecfdf5; color: #0f172a; font: 15px/22px sans-serif">
    <div style="max-width: 440px; margin: auto; border-radius: 20px; overflow: hidden; background: #ffffff">
      <div style="padding: 24px; background: #064e3b; color: #ffffff; font-size: 22px">
        <b>Shikena<span style="color: #fb923c">.</span></b>
      </div>
      <div style="padding: 12px 24px">
        <h1 style="font-size: 22px">Reset your password</h1>
        <p>Enter this code in the Shikena app, then choose a new password. It works once, and lasts 10 minutes.</p>
        <p style="padding: 24px 0; border-radius: 16px; background: #d1fae5; text-align: center">
          <b style="color: #064e3b; font-size: 32px; letter-spacing: 6px"> {{ .Token }} </b>
        </p>
        <p><b>Never share this code.</b> No one from Shikena will ask for it, or for your PIN.</p>
        <p style="color: #475569; font-size: 13px">
          If you did not ask for it, ignore this email. Your password stays as it is.
        </p>
      </div>
    </div>
  </body>
</html>
