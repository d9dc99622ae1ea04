package pages

import (
	"html/template"
	"reflect"
	"strings"
	"sync"
)

// fragmentCache keeps the output of shared templates that every page or every row repeats.
type fragmentCache struct {
	templates *template.Template
	outputs   sync.Map
}

type fragmentKey struct {
	name     string
	constant any
}

// renderCached is {{template name constant}}, executed once per constant. Nothing is evicted, so
// constant, or what it points to, must come from a fixed set such as the order statuses.
func (c *fragmentCache) renderCached(name string, constant any) (template.HTML, error) {
	key := fragmentKey{name, reflect.Indirect(reflect.ValueOf(constant)).Interface()}
	if output, isCached := c.outputs.Load(key); isCached {
		return output.(template.HTML), nil
	}
	var builder strings.Builder
	if err := c.templates.ExecuteTemplate(&builder, name, key.constant); err != nil {
		return "", err
	}
	output := template.HTML(builder.String())
	c.outputs.Store(key, output)
	return output, nil
}
