import { createZip } from '@shared/lib/outline/testing/outlineHelpers';

const MIND_MUP = {
  formatVersion: 3,
  id: 'root',
  ideas: {
    1: {
      id: 1,
      title: 'Camp',
      ideas: {
        '-1': { id: 4, title: 'Gear' },
        1: {
          id: 2,
          title: 'Food\nand tea',
          attr: {
            collapsed: true,
            note: { text: 'Buy early' },
            style: { background: '#22AA44' },
          },
          ideas: { 1: { id: 3, title: '米', attr: { progress: 'passing' } } },
        },
      },
    },
  },
  links: [{ ideaIdFrom: 3, ideaIdTo: 4, attr: { style: { label: 'needs' } } }],
};

const KITY_MINDER = {
  root: {
    data: { text: 'Camp' },
    children: [
      {
        data: {
          text: 'Food\nand tea',
          note: 'Buy early',
          expandState: 'collapse',
          background: '#22aa44',
        },
        children: [{ data: { text: '米', progress: 9 } }],
      },
      { data: { text: 'Gear', priority: null } },
    ],
  },
};

const SIMPLE_MIND = `<?xml version="1.0"?><!DOCTYPE simplemind-mindmaps>
<simplemind-mindmaps><mindmap><topics>
  <topic id="0" parent="-1" text="Camp"/>
  <topic id="3" parent="2" text="米" checkbox="True" checked="True"/>
  <topic id="2" parent="0" collapsed="True" textfmt="rtf1" text="Food\\Nand \\\\*tea\\\\*">
    <note>Buy early</note><style><strokecolor r="34" g="170" b="68"/></style></topic>
  <topic id="4" parent="-1" text="Gear"/></topics>
  <relations><relation source="3" target="4"><children><text><note>needs</note></text></children></relation></relations>
</mindmap></simplemind-mindmaps>`;

const I_THOUGHTS = `<iThoughts><topics><topic text="Camp">
  <topic text="Food&#10;and tea" note="Buy early" folded="1" color="B2FFB2" task-progress="101">
    <topic uuid="3" text="米" task-progress="100"/></topic></topic>
  <topic uuid="4" text="Gear" floating="1"/></topics>
  <relationships><relationship end1-uuid="3" end2-uuid="4" center-text="needs"/></relationships>
</iThoughts>`;

const MIND_MANAGER = `<ap:Map xmlns:ap="http://schemas.mindjet.com/MindManager/Application/2003">
<ap:OneTopic><ap:Topic><ap:SubTopics><ap:Topic>
  <ap:SubTopics><ap:Topic OId="3"><ap:Text PlainText="米"/><ap:Task TaskPercentage="100"/></ap:Topic></ap:SubTopics>
  <ap:TopicViewGroup><ap:Collapsed Collapsed="true"/></ap:TopicViewGroup>
  <ap:Text PlainText="Food&#xD;&#xA;and tea"/><ap:Color FillColor="00ff0000" LineColor="ff22aa44"/>
  <ap:NotesGroup><ap:NotesXhtmlData PreviewPlainText="Buy"><html><p>Buy <b>early</b></p></html></ap:NotesXhtmlData></ap:NotesGroup>
  </ap:Topic></ap:SubTopics>
  <ap:FloatingTopics><ap:Topic OId="4"><ap:Text PlainText="Gear"/></ap:Topic></ap:FloatingTopics>
  <ap:Text PlainText="Camp"/></ap:Topic></ap:OneTopic>
<ap:Relationships><ap:Relationship>
  <ap:ConnectionGroup><ap:Connection><ap:ObjectReference OIdRef="3"/></ap:Connection></ap:ConnectionGroup>
  <ap:ConnectionGroup><ap:Connection><ap:ObjectReference OIdRef="4"/></ap:Connection></ap:ConnectionGroup>
  <ap:FloatingTopics><ap:Topic><ap:Text PlainText="needs"/></ap:Topic></ap:FloatingTopics>
</ap:Relationship></ap:Relationships></ap:Map>`;

/** The same map in five formats, by file name. */
export const MIND_MAP_FILES = {
  'a.mup': JSON.stringify(MIND_MUP),
  'a.km': JSON.stringify(KITY_MINDER),
  'a.smmx': createZip({ 'document/mindmap.xml': SIMPLE_MIND }, 0),
  'a.itmz': createZip({ 'mapdata.xml': I_THOUGHTS }, 0),
  'a.mmap': createZip({ 'Document.xml': MIND_MANAGER }, 0),
};
