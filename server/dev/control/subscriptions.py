from dev.control.panel import ControlPanel

PANEL = ControlPanel("subscriptions", "Subscriptions")
