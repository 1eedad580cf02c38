from newel.proposals.models import DateProposal, DateProposalFields, DateProposalServerFields
from newel.proposals.rules import check_proposal
from newel.sync.entity import Entity
from newel.sync.rules import build_author_rule

DATE_PROPOSAL = Entity(
    DateProposal,
    DateProposalFields,
    server_fields=DateProposalServerFields,
    rules=[check_proposal, build_author_rule("proposer_id")],
)
