<?xml version="1.0" encoding="utf-8"?>
<feed xmlns="http://www.w3.org/2005/Atom">
  <title>{{ name }}</title>
  <id>{{ request.base_url }}</id>
  {% for story in stories %}
  <entry>
    <title>{{ story.title }}</title>
    <link href="{{ base_url }}/stories/{{ story.id }}"/>
    <id>urn:story:{{ story.id }}</id>
    <updated>{{ story.published_at.isoformat() }}</updated>
  </entry>
  {% endfor %}
</feed>
