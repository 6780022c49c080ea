from xml.sax.saxutils import escape


def build_item(
    title="Headline", link="https://news.test/a", guid=None, date="Tue, 08 Dec 2026 22:00:00 GMT"
):
    guid_element = f'<guid isPermaLink="false">{guid}</guid>' if guid else ""
    return (
        f"<item><title>{escape(title)}</title><link>{escape(link)}</link>"
        f"{guid_element}<pubDate>{date}</pubDate></item>"
    )


def build_rss(*items):
    return f'<rss version="2.0"><channel>{"".join(items)}</channel></rss>'.encode()
