import { ROLES, type Role } from './tables';

interface RoleRecord {
  count: number;
  /** -1 if the member never held the role. */
  lastMeetingIndex: number;
}

/** How often and how recently each member has held each role. */
export class RoleHistory {
  private readonly records = new Map<string, RoleRecord>();

  getRecord(memberId: string, role: Role): Readonly<RoleRecord> {
    return this.records.get(`${memberId}/${role}`) ?? { count: 0, lastMeetingIndex: -1 };
  }

  getTotalCount(memberId: string): number {
    return ROLES.reduce((total, role) => total + this.getRecord(memberId, role).count, 0);
  }

  recordAssignment(memberId: string, role: Role, meetingIndex: number): void {
    this.setRecord(memberId, role, { count: this.getRecord(memberId, role).count + 1, lastMeetingIndex: meetingIndex });
  }

  /** Raises each count of `memberId` to the lowest among `peerIds`, so that a newcomer has no backlog of turns. */
  raiseToLowestCounts(memberId: string, peerIds: readonly string[]): void {
    if (peerIds.length === 0) return;
    for (const role of ROLES) {
      const lowestCount = Math.min(...peerIds.map((peerId) => this.getRecord(peerId, role).count));
      const record = this.getRecord(memberId, role);
      this.setRecord(memberId, role, { ...record, count: Math.max(record.count, lowestCount) });
    }
  }

  private setRecord(memberId: string, role: Role, record: RoleRecord): void {
    this.records.set(`${memberId}/${role}`, record);
  }
}
