"""The agent runtime: the turn queue, the model and tool loop, tool policy and approvals."""
