from deskmates.core.resources import Resources
from deskmates.feature import Feature
from deskmates.memories.context import provide_memories
from deskmates.memories.router import router
from deskmates.memories.tools import create_memory_tools


def create_memories_feature(resources: Resources) -> Feature:
    return Feature(
        routers=[router], tools=create_memory_tools(resources.database), context_providers=[provide_memories]
    )
