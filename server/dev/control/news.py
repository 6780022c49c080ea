from dev.control.panel import ControlPanel

PANEL = ControlPanel("news", "News")
