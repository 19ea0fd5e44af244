from contextlib import aclosing
from functools import partial

from deskmates.browsing.browse.job import run_browse_job
from deskmates.browsing.browse.steps import report_browse_failure
from deskmates.browsing.monitors.job import MonitorChecker
from deskmates.browsing.monitors.outcomes import close_monitor
from deskmates.browsing.reader import PageReader
from deskmates.browsing.tools import create_browsing_tools
from deskmates.core.hooks import Hook
from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.jobs.handlers import JobHandler
from deskmates.jobs.service import JobEnded
from deskmates.turns.model_access import ModelAccess

MAX_CONCURRENT_CHECK_COUNT = 32
MAX_CHECK_INTERRUPTION_COUNT = 10


def create_browsing_feature(resources: Resources, model_access: ModelAccess) -> Feature:
    # Each reader runs one browser at a time. With two, a chat never waits behind the monitors.
    chat_reader = PageReader(resources)
    monitor_reader = PageReader(resources)
    return Feature(
        tools=create_browsing_tools(resources, chat_reader),
        job_handlers=[
            JobHandler(
                job_type="monitor",
                run=MonitorChecker(monitor_reader, model_access).run_check,
                max_concurrency=MAX_CONCURRENT_CHECK_COUNT,
                max_interruption_count=MAX_CHECK_INTERRUPTION_COUNT,
            ),
            # An interrupted browse job is not restarted, since it may have submitted a form.
            JobHandler(
                job_type="browse",
                run=partial(run_browse_job, resources, model_access),
                max_concurrency=resources.settings.max_browser_count,
            ),
        ],
        hooks=[Hook(JobEnded, close_monitor), Hook(JobEnded, report_browse_failure)],
        lifespans=[partial(aclosing, chat_reader), partial(aclosing, monitor_reader)],
    )
