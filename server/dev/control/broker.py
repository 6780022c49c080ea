from dev.control.panel import ControlPanel

PANEL = ControlPanel("broker", "Broker")
