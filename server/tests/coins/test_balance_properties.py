"""Random sequences of coin operations against the real server, checked against a model of the balance."""

import asyncio
from collections import defaultdict
from datetime import timedelta
from uuid import uuid4

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.images.drawing import draw_landscape
from dev.images.server import create_image_response
from tests.support import coins
from tests.support.waiting import wait_until

PRICE = 8
MAX_RUNNING_JOB_COUNT = 4
SMALL_IMAGE = draw_landscape("", 16, 16)
HYPOTHESIS_SETTINGS = hypothesis.settings(
    max_examples=12,
    stateful_step_count=30,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


class CoinMachine(RuleBasedStateMachine):
    job_ids = Bundle("job_ids")
    receipts = Bundle("receipts")
    callbacks = Bundle("callbacks")

    def __init__(self, loop, server, image_api, sign_receipt, ad_network):
        super().__init__()
        self.loop = loop
        self.server = server
        self.image_api = image_api
        self.sign_receipt = sign_receipt
        self.ad_network = ad_network
        self.expected_balance = 20
        self.daily_reward_count = 0
        self.running_job_ids = []
        # A job's prompt is its id, and the image API answers it only once its event is set.
        self.response_events = defaultdict(asyncio.Event)
        image_api.before_response = lambda prompt: self.response_events[prompt].wait()

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def request_image(self, job_id):
        return self.run_coroutine(
            coins.request_image(self.user, self.agent, id=job_id, prompt=job_id, expectedPrice=PRICE)
        )

    @initialize()
    def create_account(self):
        self.user = self.run_coroutine(self.server.sign_up())
        self.agent = self.run_coroutine(self.user.create_agent(kind="image"))

    @precondition(lambda self: len(self.running_job_ids) < MAX_RUNNING_JOB_COUNT)
    @rule(target=job_ids)
    def start_generation(self):
        job_id = str(uuid4())
        response = self.request_image(job_id)
        if self.expected_balance < PRICE:
            assert response.status_code == 402
            return multiple()
        assert response.status_code == 201
        self.run_coroutine(wait_until(lambda: job_id in self.response_events))
        self.expected_balance -= PRICE
        self.running_job_ids.append(job_id)
        return job_id

    @precondition(lambda self: self.running_job_ids)
    @rule(should_fail=strategies.booleans())
    def finish_generation(self, should_fail):
        job_id = self.running_job_ids.pop(0)
        if should_fail:
            self.image_api.queue_failure("fail")
            self.expected_balance += PRICE
        else:
            self.image_api.queued_responses.append(create_image_response(SMALL_IMAGE))
        self.loop.call_soon_threadsafe(self.response_events[job_id].set)
        self.run_coroutine(coins.wait_for_job_end(self.user, {"id": job_id}))

    @rule(job_id=job_ids)
    def cancel_generation(self, job_id):
        self.run_coroutine(self.user.post(f"/jobs/{job_id}/cancel"))
        if job_id in self.running_job_ids:
            self.running_job_ids.remove(job_id)
            self.expected_balance += PRICE

    @rule(job_id=job_ids)
    def replay_generation(self, job_id):
        assert self.request_image(job_id).json()["id"] == job_id

    @rule(target=receipts)
    def buy_coin_pack(self):
        receipt = self.sign_receipt(self.user, "coins_50")
        self.submit_receipt(receipt)
        self.expected_balance += 50
        return receipt

    @rule(receipt=receipts)
    def submit_receipt(self, receipt):
        assert self.run_coroutine(coins.submit_receipt(self.user, receipt)).status_code == 200

    @rule(target=callbacks, video_count=strategies.integers(1, 4))
    def watch_videos(self, video_count):
        if self.daily_reward_count == 5:
            assert self.run_coroutine(self.user.post("/rewards")).status_code == 409
            return multiple()
        queries = [
            self.run_coroutine(coins.start_video(self.user, self.ad_network)) for _ in range(video_count)
        ]
        for query in queries:
            self.send_callback(query)
        credited_count = min(video_count, 5 - self.daily_reward_count)
        self.daily_reward_count += credited_count
        self.expected_balance += 3 * credited_count
        return multiple(*queries)

    @rule(query=callbacks)
    def send_callback(self, query):
        assert self.run_coroutine(coins.send_callback(self.server, query)).status_code == 200

    @precondition(lambda self: not self.running_job_ids)
    @rule()
    def advance_day(self):
        self.server.clock.advance_time(timedelta(days=1))
        self.daily_reward_count = 0

    @precondition(lambda self: self.running_job_ids)
    @rule()
    def restart_server(self):
        self.run_coroutine(self.server.restart())
        self.expected_balance += PRICE * len(self.running_job_ids)
        self.running_job_ids.clear()

    @invariant()
    def check_balance(self):
        balance = self.run_coroutine(coins.get_balance(self.user))
        ledger_sum = sum(delta for _, delta in self.run_coroutine(coins.list_ledger(self.user)))
        assert balance == ledger_sum == self.expected_balance >= 0

    def teardown(self):
        for job_id in list(self.running_job_ids):
            self.cancel_generation(job_id)


async def test_balance_equals_the_ledger_sum_and_is_never_negative(
    server, admin, image_api, sign_receipt, ad_network
):
    await admin.put("/admin/prices/default", {"coinsPerImage": PRICE})
    loop = asyncio.get_running_loop()

    @hypothesis.seed(6)
    def create_machine():
        return CoinMachine(loop, server, image_api, sign_receipt, ad_network)

    # Hypothesis is synchronous, so it runs in a thread while this loop serves its requests.
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=HYPOTHESIS_SETTINGS)
