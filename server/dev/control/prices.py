from dev.control.panel import ControlPanel

PANEL = ControlPanel("prices", "Prices")
