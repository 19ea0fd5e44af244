"""Selection of the model that works for an agent."""

from uuid import UUID

from deskmates.agents.models import Agent
from deskmates.agents.service import get_active_agent
from deskmates.core.database import DatabaseSession
from deskmates.core.resources import Resources
from deskmates.llm.errors import ModelKeyMissingError
from deskmates.llm.types import ModelClient, ModelConfig, ModelReply, ModelRequest


class ModelAccess:
    def __init__(self, resources: Resources, client: ModelClient) -> None:
        self.client = client
        self._resources = resources

    def resolve_config(self, session: DatabaseSession, agent: Agent) -> ModelConfig:
        settings = session.settings
        if settings.llm_model is None or not (settings.llm_api_key or settings.llm_base_url):
            raise ModelKeyMissingError("No model key configured")
        return ModelConfig(
            provider=settings.llm_provider,
            model=settings.llm_model,
            base_url=settings.llm_base_url,
            api_key=settings.llm_api_key.get_secret_value() if settings.llm_api_key else None,
            context_tokens=settings.llm_context_tokens,
        )

    async def request_background_reply(
        self, user_id: UUID, agent_id: UUID, request: ModelRequest
    ) -> ModelReply:
        """Call the agent's model for background work outside a turn. Nothing is posted to the thread."""
        config = await self._resources.database.run_query(
            lambda session: self.resolve_config(session, get_active_agent(session, user_id, agent_id))
        )
        return await self.client.stream_reply(config, request, on_text=lambda _text: None)
