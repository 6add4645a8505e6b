<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Offhand sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f2f4ef">
    <table role="presentation" align="center" width="100%" style="max-width: 440px; font-family: Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #14201a">
      <tr>
        <td style="padding: 0 4px 16px; font-size: 20px; font-weight: 700; color: #1f5c45">Offhand</td>
      </tr>
      <tr>
        <td style="padding: 28px; border: 1px solid #e3e7e0; border-radius: 16px; background: #ffffff">
          <h1 style="margin: 0 0 8px; font-size: 24px">Your sign-in code</h1>
          <p style="margin: 0 0 20px; font-size: 16px; line-height: 24px">
            Enter it in the app within {{ lifetime_minutes }} minutes. It works once.
          </p>
          <p style="margin: 0; padding: 16px; border-radius: 12px; background: #e2eee6; color: #1f5c45; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center">
            {{ code }}
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 4px 0; font-size: 14px; line-height: 20px; color: #5b685f">
          Didn’t ask for a code? You can ignore this e-mail. Nobody can sign in without it, so don’t share it.
        </td>
      </tr>
    </table>
  </body>
</html>
