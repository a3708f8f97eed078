import {Button, Card, HeaderMenu, Row, Screen} from '~components';
import EmailStatus from '~components/emails/EmailStatus';
import {useGetQuoteQuery} from '~services/quoteService';
import QuoteLines from './components/QuoteLines';
import QuoteSummary from './components/QuoteSummary';
import QuoteTexts from './components/QuoteTexts';
import QuoteTotals from './components/QuoteTotals';
import useQuoteButtons from './useQuoteButtons';

const QuoteDetailScreen = ({route}) => {
  const query = useGetQuoteQuery(route.params.quoteId);
  const quote = query.data;
  const {emailQuote, listFooterButtons, listMenuActions} =
    useQuoteButtons(quote);
  const title = quote ? `Quote ${quote.number}` : 'Quote';

  return (
    <Screen
      title={title}
      subtitle={quote?.contact.name}
      query={query}
      actions={
        quote && <HeaderMenu title={title} actions={listMenuActions()} />
      }
      footer={
        quote && (
          <Row wrap>
            {listFooterButtons().map(button => (
              <Button key={button.label} fill {...button} />
            ))}
          </Row>
        )
      }>
      {() => (
        <>
          <QuoteSummary quote={quote} />
          <EmailStatus referenceId={quote.id} onRetry={emailQuote} />
          <QuoteLines quote={quote} />
          <Card>
            <QuoteTotals totals={quote} />
          </Card>
          <QuoteTexts quote={quote} />
        </>
      )}
    </Screen>
  );
};

export default QuoteDetailScreen;
