"""Conversion between plain text and the Atlassian Document Format."""

from deskmates.integrations.provider import JsonObject

LINE_NODE_TYPES = ("paragraph", "heading", "codeBlock", "hardBreak", "taskItem", "rule")


def build_document(text: str) -> JsonObject:
    paragraphs = [
        {"type": "paragraph", "content": [{"type": "text", "text": line}] if line else []}
        for line in text.splitlines()
    ]
    return {"type": "doc", "version": 1, "content": paragraphs}


def extract_text(node: JsonObject) -> str:
    attributes = node.get("attrs", {})
    # Mentions, emoji and link cards keep their text in an attribute.
    text: str = node.get("text") or attributes.get("text") or attributes.get("url") or ""
    text += "".join(map(extract_text, node.get("content", [])))
    return f"{text}\n" if node.get("type") in LINE_NODE_TYPES else text
