<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>{{ story.title }}</title>
  <style>
    body { margin: 0 auto; max-width: 38em; padding: 20px; background: #fdfcf8; color: #1d1b16; font: 18px/1.6 Georgia, serif; }
    header { border-bottom: 3px double; padding-bottom: 10px; font-size: 22px; font-weight: bold; text-align: center; }
    h1 { margin: 24px 0 8px; font-size: 28px; line-height: 1.2; }
    small { color: #5f5a4e; font: 13px/1.5 system-ui, sans-serif; }
  </style>
  <header>{{ story.publication_name }}</header>
  <h1>{{ story.title }}</h1>
  <small>Markets desk · {{ story.published_at.strftime("%B %-d, %Y, %H:%M UTC") }} · Simulated story</small>
  <p>The development was widely discussed on trading desks on {{ story.published_at.strftime("%A") }}, though investors disagreed about how much of it prices already reflect.</p>
  <p>“One announcement doesn't make a trend,” one portfolio manager said. “We want to see it in the cash flow for two or three quarters before we change our view.”</p>
  <p>Analysts expect more detail with the next round of quarterly results. Until then, most said they would watch margins, order books and borrowing costs.</p>
  <small>This publication and this story are fictional.</small>
</html>
