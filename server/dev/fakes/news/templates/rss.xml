<?xml version="1.0" encoding="utf-8"?>
<rss version="2.0">
  <channel>
    <title>{{ name }}</title>
    <link>{{ base_url }}</link>
    <description>Fictional business news</description>
    {% for story in stories %}
    <item>
      <title>{{ story.title }}</title>
      <link>{{ base_url }}/stories/{{ story.id }}?utm_source=rss</link>
      <guid isPermaLink="false">{{ story.id }}</guid>
      <pubDate>{{ story.published_at.strftime("%a, %d %b %Y %H:%M:%S %z") }}</pubDate>
    </item>
    {% endfor %}
  </channel>
</rss>
