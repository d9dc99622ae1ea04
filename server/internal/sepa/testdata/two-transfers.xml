<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:pain.001.001.09">
  <CstmrCdtTrfInitn>
    <GrpHdr>
      <MsgId>01a3d5c07e0070008000000000000001</MsgId>
      <CreDtTm>2027-01-20T22:30:00-03:00</CreDtTm>
      <NbOfTxs>2</NbOfTxs>
      <CtrlSum>1235.04</CtrlSum>
      <InitgPty>
        <Nm>Katouri SAS</Nm>
      </InitgPty>
    </GrpHdr>
    <PmtInf>
      <PmtInfId>01a3d5c07e0070008000000000000001</PmtInfId>
      <PmtMtd>TRF</PmtMtd>
      <NbOfTxs>2</NbOfTxs>
      <CtrlSum>1235.04</CtrlSum>
      <PmtTpInf>
        <SvcLvl>
          <Cd>SEPA</Cd>
        </SvcLvl>
      </PmtTpInf>
      <ReqdExctnDt>
        <Dt>2027-01-20</Dt>
      </ReqdExctnDt>
      <Dbtr>
        <Nm>Katouri SAS</Nm>
      </Dbtr>
      <DbtrAcct>
        <Id>
          <IBAN>FR1420041010050500013M02606</IBAN>
        </Id>
      </DbtrAcct>
      <DbtrAgt>
        <FinInstnId>
          <BICFI>TESTFRP0XXX</BICFI>
        </FinInstnId>
      </DbtrAgt>
      <ChrgBr>SLEV</ChrgBr>
      <CdtTrfTxInf>
        <PmtId>
          <EndToEndId>KAT-000001</EndToEndId>
        </PmtId>
        <Amt>
          <InstdAmt Ccy="EUR">1234.05</InstdAmt>
        </Amt>
        <Cdtr>
          <Nm>Epicerie des Salines</Nm>
        </Cdtr>
        <CdtrAcct>
          <Id>
            <IBAN>FR7630006000011234567890189</IBAN>
          </Id>
        </CdtrAcct>
        <RmtInf>
          <Ustrd>Katouri KAT-000001, ventes du 11/01/2027 au 17/01/2027</Ustrd>
        </RmtInf>
      </CdtTrfTxInf>
      <CdtTrfTxInf>
        <PmtId>
          <EndToEndId>KAT-000002</EndToEndId>
        </PmtId>
        <Amt>
          <InstdAmt Ccy="EUR">0.99</InstdAmt>
        </Amt>
        <Cdtr>
          <Nm>L&#39;Abattis de Bellevue</Nm>
        </Cdtr>
        <CdtrAcct>
          <Id>
            <IBAN>DE89370400440532013000</IBAN>
          </Id>
        </CdtrAcct>
        <RmtInf>
          <Ustrd>Katouri KAT-000002, ventes du 11/01/2027 au 17/01/2027</Ustrd>
        </RmtInf>
      </CdtTrfTxInf>
    </PmtInf>
  </CstmrCdtTrfInitn>
</Document>
