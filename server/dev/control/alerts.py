from dev.control.panel import ControlPanel

PANEL = ControlPanel("alerts", "Alerts and pushes")
