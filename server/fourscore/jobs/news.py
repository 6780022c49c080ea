from fourscore.alerts.detection import detect_news_alerts
from fourscore.core.live import publish_change
from fourscore.news.polling import poll_publishers


def run_news_update() -> None:
    if poll_publishers():
        publish_change("news")
    detect_news_alerts()
