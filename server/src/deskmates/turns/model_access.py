"""Selection of the model that works for an agent."""

from uuid import UUID

from deskmates.agents.models import Agent
from deskmates.agents.service import get_active_agent
from deskmates.core.database import DatabaseSession
from deskmates.core.resources import Resources
from deskmates.llm.configs import build_server_config
from deskmates.llm.errors import ModelKeyMissingError
from deskmates.llm.tokens import truncate_request
from deskmates.llm.types import ModelClient, ModelConfig, ModelReply, ModelRequest
from deskmates.model_keys.service import get_personal_config
from deskmates.usage.budgets import AgentBudgetReachedError, admit_background_work, check_agent_budget
from deskmates.usage.service import RequestUsage, check_server_key_quota, record_usage
from deskmates.users.records import get_record
from deskmates.users.service import get_user


class ModelAccess:
    def __init__(self, resources: Resources, client: ModelClient) -> None:
        self.client = client
        self._resources = resources

    def resolve_config(self, session: DatabaseSession, agent: Agent) -> ModelConfig:
        """Use the personal key if there is one, even one that fails, and otherwise the server's."""
        user = get_user(session, agent.user_id)
        if user.byok_key_ref:
            return get_personal_config(session, self._resources.vault, user.id)
        config = build_server_config(session.settings)
        if config is None:
            raise ModelKeyMissingError("No model key configured")
        check_server_key_quota(session, user)
        return config

    async def announce_pause(self, user_id: UUID, agent_id: UUID) -> None:
        """Post the notice that follows an `AgentBudgetReachedError`, unless today's was already posted."""
        await self._resources.database.run_transaction(
            lambda session: admit_background_work(session, get_record(session, Agent, user_id, agent_id))
        )

    async def request_background_reply(
        self, user_id: UUID, agent_id: UUID, request: ModelRequest, *, ignores_agent_budget: bool = False
    ) -> ModelReply:
        """Call the agent's model outside a turn, and record the usage. The reply is not posted to the thread.

        Raises `AgentBudgetReachedError` at the agent's daily limit. Texts that exceed the window are cut.
        """

        def resolve_background_config(session: DatabaseSession) -> ModelConfig:
            agent = get_active_agent(session, user_id, agent_id)
            if not ignores_agent_budget:
                check_agent_budget(session, agent)
            return self.resolve_config(session, agent)

        database = self._resources.database
        try:
            config = await database.run_query(resolve_background_config)
        except AgentBudgetReachedError:
            await self.announce_pause(user_id, agent_id)
            raise
        reply = await self.client.stream_reply(
            config, truncate_request(request, config.context_tokens), on_text=lambda _text: None
        )
        usage = RequestUsage(
            user_id=user_id,
            agent_id=agent_id,
            tokens=reply.usage,
            is_personal_key=config.is_personal,
            is_background=True,
        )
        await database.run_transaction(record_usage, usage)
        return reply
