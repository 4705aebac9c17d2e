/** The same workbook in Xmind's two forms. */
export const XMIND_JSON = JSON.stringify([
  {
    title: 'Map 1',
    rootTopic: {
      id: 'root',
      title: 'Trip',
      children: {
        detached: [{ id: 'visa', title: 'Visa', href: 'https://a.example' }],
        attached: [
          {
            id: 'food',
            title: 'Food',
            branch: 'folded',
            notes: { plain: { content: 'Book early\n' } },
            labels: ['cheap', 'local'],
            markers: [{ markerId: 'priority-1' }],
            image: { src: 'xap:resources/a.png' },
            children: { attached: [{ id: 'rice', title: '米' }] },
          },
        ],
      },
    },
    relationships: [{ end1Id: 'rice', end2Id: 'visa', title: 'after' }],
  },
  { title: 'Second week', rootTopic: { id: 'other', title: 'Budget' } },
]);

export const XMIND_XML = `<?xml version="1.0" encoding="UTF-8"?>
<xmap-content xmlns="urn:xmind:xmap:xmlns:content:2.0">
  <sheet>
    <topic id="root"><title>Trip</title><children>
      <topics type="detached">
        <topic id="visa" xlink:href="https://a.example"><title>Visa</title></topic>
      </topics>
      <topics type="attached"><topic id="food" branch="folded">
        <title>Food</title>
        <notes><plain>Book early</plain></notes>
        <labels><label>cheap</label><label>local</label></labels>
        <marker-refs><marker-ref marker-id="priority-1"/></marker-refs>
        <xhtml:img xhtml:src="xap:attachments/a.png"/>
        <children><topics type="attached">
          <topic id="rice"><title>米</title></topic>
        </topics></children>
      </topic></topics>
    </children></topic>
    <title>Sheet 1</title>
    <relationships>
      <relationship end1="rice" end2="visa"><title>after</title></relationship>
    </relationships>
  </sheet>
  <sheet><topic id="other"><title>Budget</title></topic><title>Second week</title></sheet>
</xmap-content>`;
