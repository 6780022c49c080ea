<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Fourscore control</title>
<style>
  body { max-width: 960px; margin: 32px auto; padding: 0 16px; background: #080a0f; color: #f0f3f8; font: 14px/1.5 system-ui; }
  section, output { display: block; margin: 16px 0; padding: 16px; border: 1px solid #1e2632; border-radius: 14px; background: #0e1219; overflow-x: auto; }
  output { background: #1a2338; }
  h2 { margin: 0 0 8px; font-size: 16px; }
  form { display: flex; flex-wrap: wrap; gap: 8px; align-items: end; margin: 8px 0; }
  label { display: grid; color: #a9b4c2; font-size: 12px; }
  input, button { padding: 8px 12px; border: 1px solid #2e3947; border-radius: 10px; background: #151b25; color: #f0f3f8; font: 14px system-ui; }
  button { background: #f0f3f8; color: #080a0f; font-weight: 600; cursor: pointer; }
  th, td { padding: 4px 16px 4px 0; text-align: left; font-family: monospace; }
  th { color: #828d9d; }
</style>
<h1>Fourscore control</h1>
{% if request.args.message %}<output>{{ request.args.message }}</output>{% endif %}
{% for panel, rows in sections %}
<section>
  <h2>{{ panel.title }}</h2>
  {% for action in panel.actions %}
  <form method="post" action="{{ url_for('run_action', name=action.name) }}">
    {% for name, value in action.default_values.items() %}
    <label>{{ name }}<input name="{{ name }}" value="{{ value }}"></label>
    {% endfor %}
    <button>{{ action.label }}</button>
  </form>
  {% endfor %}
  {% if rows %}
  <table>
    <tr>{% for column_name in rows[0] %}<th>{{ column_name }}</th>{% endfor %}</tr>
    {% for row in rows[:15] %}
    <tr>{% for value in row.values() %}<td>{{ value }}</td>{% endfor %}</tr>
    {% endfor %}
  </table>
  {% endif %}
</section>
{% endfor %}
</html>
