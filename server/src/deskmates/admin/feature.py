from deskmates.admin.router import router as admin_router
from deskmates.admin.status import router as status_router
from deskmates.feature import Feature


def create_admin_feature() -> Feature:
    return Feature(routers=[admin_router, status_router])
