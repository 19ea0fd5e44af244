from deskmates.admin.overrides import OVERRIDES_CHANGED, SettingOverrides
from deskmates.admin.router import router as admin_router
from deskmates.admin.settings_router import create_settings_router
from deskmates.admin.status import router as status_router
from deskmates.core.background import PeriodicTask
from deskmates.core.resources import Resources
from deskmates.feature import Feature

RELOAD_INTERVAL_SECONDS = 30


def create_admin_feature(resources: Resources) -> Feature:
    overrides = SettingOverrides(resources)
    return Feature(
        routers=[admin_router, create_settings_router(overrides), status_router],
        periodic_tasks=[PeriodicTask(overrides.reload_overrides, RELOAD_INTERVAL_SECONDS, OVERRIDES_CHANGED)],
        lifespans=[lambda: overrides],
    )
