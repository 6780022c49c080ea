<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ firm.name }}</title>
<style>
  * { box-sizing: border-box; }
  body { display: flex; flex-direction: column; min-height: 100vh; margin: 0; background: #fff; color: #16202c; font: 15px/1.45 system-ui, sans-serif; }
  header { display: flex; gap: 10px; align-items: center; padding: 16px 20px; background: {{ firm.color }}; color: #fff; font: 600 19px Georgia, serif; }
  header span { display: grid; place-items: center; width: 32px; height: 32px; border: 2px solid; border-radius: 50%; }
  main { display: flex; flex: 1; flex-direction: column; width: 100%; max-width: 440px; margin: 0 auto; padding: 24px 20px; }
  h1 { margin: 0 0 16px; font-size: 23px; line-height: 1.25; }
  h2 { margin: 20px 0 4px; color: #566273; font-size: 13px; }
  .account { padding: 12px 16px; border: 1px solid #dbe1e9; border-left: 4px solid {{ firm.color }}; border-radius: 6px; background: #f7f9fb; }
  .account strong { display: block; }
  ul { margin: 0; padding: 0; list-style: none; }
  li { padding: 10px 0; border-bottom: 1px solid #edf0f4; }
  li::before { content: "✓"; display: inline-block; width: 26px; color: {{ firm.color }}; font-weight: 700; }
  .denied li::before { content: "✕"; color: #566273; }
  form { display: grid; gap: 8px; margin-top: auto; padding-top: 24px; }
  button { height: 48px; border: 1px solid #c9d1dc; border-radius: 6px; background: none; color: inherit; font: 600 16px system-ui, sans-serif; }
  button[value="allow"] { border: 0; background: {{ firm.color }}; color: #fff; }
  small { margin-top: 12px; color: #566273; text-align: center; }
</style>
<header><span aria-hidden="true">{{ firm.name[0] }}</span>{{ firm.name }}</header>
<main>
  <h1>Allow Fourscore to use your account?</h1>
  <div class="account">
    <strong>Individual brokerage</strong>
    {% if account %}Account {{ account.id }}{% else %}A new test account with $25,000 in cash{% endif %}
  </div>
  <h2>Fourscore will be able to</h2>
  <ul>
    <li>See your balances and positions</li>
    <li>Place and cancel orders that you confirm</li>
  </ul>
  <h2>Fourscore will not be able to</h2>
  <ul class="denied">
    <li>Withdraw or transfer money</li>
    <li>See your password</li>
  </ul>
  <form method="post">
    <input type="hidden" name="is_framed">
    <button name="decision" value="allow">Allow access</button>
    <button name="decision" value="deny">Deny</button>
  </form>
  <small>{{ firm.name }} is a fictional broker for development.</small>
</main>
<script>document.forms[0].is_framed.value = window.parent !== window;</script>
</html>
