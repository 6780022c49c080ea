from fourscore.core.task_queue import Schedule

SCHEDULE: Schedule = {}
