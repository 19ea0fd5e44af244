"""The stand-ins that the development entry starts."""

from collections.abc import Callable, Sequence
from contextlib import AbstractAsyncContextManager

from fastapi import APIRouter

from deskmates.core.settings import Settings
from dev.billing.stand_in import start_billing_stand_in
from dev.images.server import start_image_stand_in
from dev.mail_sink import start_mail_stand_in
from dev.providers.stand_in import start_provider_stand_ins
from dev.push_server import start_push_stand_in
from dev.sample_shop import start_shop_stand_in
from dev.scripted_model.stand_in import start_model_stand_in

# Each points the settings at itself unless the real service is configured, and yields its `/dev` routes.
StandInFactory = Callable[[Settings], AbstractAsyncContextManager[Sequence[APIRouter]]]

STAND_IN_FACTORIES: list[StandInFactory] = [
    start_mail_stand_in,
    start_model_stand_in,
    start_push_stand_in,
    start_image_stand_in,
    start_billing_stand_in,
    start_shop_stand_in,
    start_provider_stand_ins,
]
